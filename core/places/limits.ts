export const MAX_SAVED_PLACES = 20;
export const MAX_PLACE_NAME_LENGTH = 60;
