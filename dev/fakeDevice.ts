import type { AppServices } from '../ui/services';

/** A nearly white picture: the hardest background for the share card's text. */
const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(
  `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" fill="none" stroke-width="16">
    <path d="M0 0h900v1200H0z" fill="#F7FAFC"/>
    <circle cx="600" cy="1200" r="600" stroke="#F9B4B4"/>
    <circle cx="600" cy="1200" r="584" stroke="#FBEBA6"/>
    <circle cx="600" cy="1200" r="568" stroke="#B4D4F9"/>
    <path d="M0 1050Q250 900 500 1060T900 1020V1200H0z" fill="#7BAE6B"/>
  </svg>`,
)}`;

type FakeDevice = Pick<
  AppServices,
  'location' | 'photos' | 'haptics' | 'backgroundTask' | 'setSystemTheme' | 'openSystemSettings'
>;

/** The stateless stand-ins that the browser preview and the screen tests share. The location is in Oslo. */
export function createFakeDevice(): FakeDevice {
  const ignoreCall = (): void => undefined;
  return {
    location: { requestCoordinates: () => Promise.resolve({ lat: 59.91234, lon: 10.75678 }) },
    photos: {
      pickPhoto: () => Promise.resolve(SAMPLE_PHOTO_URI),
      storePhoto: () => Promise.resolve(),
      getPhotoUri: () => SAMPLE_PHOTO_URI,
      deleteAllPhotos: ignoreCall,
    },
    haptics: { playSelection: ignoreCall, playSuccess: ignoreCall },
    backgroundTask: { defineTask: ignoreCall, setEnabled: () => Promise.resolve() },
    setSystemTheme: ignoreCall,
    openSystemSettings: ignoreCall,
  };
}
