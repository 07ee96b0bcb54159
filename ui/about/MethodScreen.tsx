import type { ReactNode } from 'react';
import { methodStrings } from '../../core/i18n/aboutStrings';
import { StackScreen } from '../layout/StackScreen';
import { ListCard } from '../primitives/Card';
import { SectionLabel } from '../primitives/TextBlocks';
import { SkyBanner } from '../sky/SkyBanner';
import { Explanation } from './Explanation';
import { ReliabilitySection } from './ReliabilitySection';

export function MethodScreen(): ReactNode {
  return (
    <StackScreen title={methodStrings.title}>
      <SkyBanner {...methodStrings.banner} hasBow />
      <SectionLabel>{methodStrings.ruleHeading}</SectionLabel>
      <ListCard>
        <Explanation icon="rain" {...methodStrings.rain} />
        <Explanation icon="sun" {...methodStrings.sun} />
        <Explanation icon="cloudSun" {...methodStrings.cloud} />
      </ListCard>
      <SectionLabel>{methodStrings.valueHeading}</SectionLabel>
      <ListCard>
        <Explanation icon="percent" {...methodStrings.estimate} />
        <Explanation icon="gauge" {...methodStrings.conditions} />
        <Explanation icon="compass" {...methodStrings.direction} />
      </ListCard>
      <SectionLabel>{methodStrings.limitsHeading}</SectionLabel>
      <ListCard>
        <Explanation icon="map" {...methodStrings.resolution} />
        <Explanation icon="cloud" {...methodStrings.terrain} />
        <Explanation icon="calendar" {...methodStrings.timing} />
      </ListCard>
      <SectionLabel>{methodStrings.reliabilityHeading}</SectionLabel>
      <ReliabilitySection />
    </StackScreen>
  );
}
