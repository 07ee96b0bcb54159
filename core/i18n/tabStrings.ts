export const todayStrings = {
  pinHint: 'Tap an hour to pin it on Home.',
  tomorrow: 'Tomorrow',
  dayOver: 'No more sun today',
  formatWatch: (range: string) => `Watch ${range}`,
};

export const weekStrings = {
  view: 'Week view',
  allPlaces: 'All my places',
  bestThisWeek: 'Best this week',
  noBestEstimate: { title: 'No standout this week', message: 'None of your places has an estimate above 0%.' },
  roughTiming: 'timing is rough',
  addPlace: 'Add a place to compare',
  formatPeak: (time: string, isApproximate: boolean) => `${isApproximate ? 'Around' : 'Best'} ${time}`,
  formatRoughTiming: (weekday: string) => `Timing is rough from ${weekday} on.`,
  formatPlaceCount: (count: number) => (count === 1 ? '1 saved place' : `${count} saved places`),
};

export const areaStrings = {
  hour: 'Hour',
  here: 'Here',
  mapAttribution: '© OpenStreetMap · GeoNames',
  hereIsBest: 'Here is as good as anywhere near',
  zeroReasons: {
    sunDown: 'The sun is down across the area.',
    sunTooHigh: 'The sun is too high across the area.',
    noRain: 'No rain is expected here.',
    tooCloudy: 'It’s too cloudy here for the sun.',
  },
  formatWithin: (distance: string) => `Within ${distance}`,
  formatWithinOf: (distance: string, name: string) => `Within ${distance} of ${name}`,
  formatBetter: (compassWord: string, better: string, center: string) =>
    `Better chance to the ${compassWord} (${better}\u00A0vs\u00A0${center})`,
  formatTravel: (distance: string, direction: string) => `${distance} away. Once there, face ${direction}.`,
  formatStay: (direction: string) => `Stay where you are and face ${direction}.`,
  formatPoint: (distance: string, compassWord: string) => `${distance} to the ${compassWord}`,
};

export const worldStrings = {
  subtitle: 'Best chances right now',
  leader: 'No. 1 on Earth',
  scoresHeading: 'Conditions scores, ranked apart',
  empty: {
    title: 'A quiet sky everywhere',
    message: 'No sunlit rain is forecast anywhere this minute. Check again soon.',
  },
  failed: { title: 'Couldn’t load the board', message: 'The forecast service isn’t answering.' },
  formatCellCount: (count: number) => `${count.toLocaleString('en')} ${count === 1 ? 'area' : 'areas'} in low sun`,
};
