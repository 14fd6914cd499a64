import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';

import type { IllustrationName } from '../../utils/content';
import { Anchor } from './Anchor';
import { Balloon } from './Balloon';
import { Bridge } from './Bridge';
import { Compass } from './Compass';
import { Conversation } from './Conversation';
import { Cup } from './Cup';
import { Hourglass } from './Hourglass';
import { Kite } from './Kite';
import { Lantern } from './Lantern';
import { Lifebuoy } from './Lifebuoy';
import { NewWorkForms } from './NewWorkForms';
import { Notebook } from './Notebook';
import { PaperBoat } from './PaperBoat';
import { Parasol } from './Parasol';
import { Plant } from './Plant';
import { Signpost } from './Signpost';
import { SocialRelations } from './SocialRelations';
import { Summit } from './Summit';
import { Welcome } from './Welcome';
import { WorkContent } from './WorkContent';
import { WorkEnvironment } from './WorkEnvironment';
import { WorkOrganization } from './WorkOrganization';

export const ILLUSTRATIONS: Record<IllustrationName, ComponentType<SvgProps>> = {
  anchor: Anchor,
  balloon: Balloon,
  bridge: Bridge,
  compass: Compass,
  conversation: Conversation,
  cup: Cup,
  hourglass: Hourglass,
  kite: Kite,
  lantern: Lantern,
  lifebuoy: Lifebuoy,
  newWorkForms: NewWorkForms,
  notebook: Notebook,
  paperBoat: PaperBoat,
  parasol: Parasol,
  plant: Plant,
  signpost: Signpost,
  socialRelations: SocialRelations,
  summit: Summit,
  welcome: Welcome,
  workContent: WorkContent,
  workEnvironment: WorkEnvironment,
  workOrganization: WorkOrganization,
};
