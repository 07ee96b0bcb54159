// Imported one by one: the package's index would add 6 MB to the bundle.
import { ApertureIcon } from 'phosphor-react-native/src/icons/Aperture';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowsHorizontalIcon } from 'phosphor-react-native/src/icons/ArrowsHorizontal';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { InstagramLogoIcon } from 'phosphor-react-native/src/icons/InstagramLogo';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { RainbowIcon } from 'phosphor-react-native/src/icons/Rainbow';
import { RainbowCloudIcon } from 'phosphor-react-native/src/icons/RainbowCloud';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { LocationArrow } from './DirectionArrow';

export const ICONS = {
  aperture: ApertureIcon,
  arrowLeft: ArrowLeftIcon,
  arrowRight: ArrowRightIcon,
  arrowsHorizontal: ArrowsHorizontalIcon,
  bell: BellIcon,
  bellOff: BellSlashIcon,
  binoculars: BinocularsIcon,
  book: BookOpenIcon,
  calendar: CalendarBlankIcon,
  camera: CameraIcon,
  caretLeft: CaretLeftIcon,
  caretRight: CaretRightIcon,
  check: CheckCircleIcon,
  clear: XCircleIcon,
  clock: ClockIcon,
  close: XIcon,
  cloud: CloudIcon,
  cloudOff: CloudSlashIcon,
  cloudSun: CloudSunIcon,
  compass: CompassIcon,
  crosshair: CrosshairIcon,
  eye: EyeIcon,
  gauge: GaugeIcon,
  globe: GlobeHemisphereWestIcon,
  history: ClockCounterClockwiseIcon,
  info: InfoIcon,
  instagram: InstagramLogoIcon,
  link: ArrowUpRightIcon,
  location: LocationArrow,
  lock: LockSimpleIcon,
  map: MapTrifoldIcon,
  mapPin: MapPinIcon,
  moon: MoonIcon,
  moonStars: MoonStarsIcon,
  pencil: PencilSimpleIcon,
  percent: PercentIcon,
  pin: PushPinIcon,
  plus: PlusIcon,
  rain: CloudRainIcon,
  rainbow: RainbowIcon,
  rainbowCloud: RainbowCloudIcon,
  ruler: RulerIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  share: ExportIcon,
  sun: SunIcon,
  trash: TrashIcon,
  warning: WarningIcon,
  wifiOff: WifiSlashIcon,
};

export type IconName = keyof typeof ICONS;
