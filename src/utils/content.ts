export const SCALE_KINDS = ['resource', 'demand'] as const;
export type ScaleKind = (typeof SCALE_KINDS)[number];

export const JOB_CONTEXTS = ['office', 'field', 'shift', 'other'] as const;
export type JobContext = (typeof JOB_CONTEXTS)[number];

export const MEASURE_TYPES = ['guide', 'programme', 'checklist', 'audio', 'video'] as const;
export type MeasureType = (typeof MEASURE_TYPES)[number];

export const ILLUSTRATION_NAMES = [
  'welcome',
  'workContent',
  'workOrganization',
  'socialRelations',
  'workEnvironment',
  'newWorkForms',
  'anchor',
  'balloon',
  'bridge',
  'compass',
  'conversation',
  'cup',
  'hourglass',
  'kite',
  'lantern',
  'lifebuoy',
  'notebook',
  'paperBoat',
  'parasol',
  'plant',
  'signpost',
  'summit',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

export const ARTICLE_GROUPS = ['featured', 'block', 'background', 'help'] as const;
export type ArticleGroup = (typeof ARTICLE_GROUPS)[number];

export interface Item {
  id: string;
  scaleId: string;
  reversed: boolean;
  text: string;
}

export interface Scale {
  id: string;
  blockId: string;
  kind: ScaleKind;
  /** Describes the person, not the working conditions, so a company never receives it. */
  personal: boolean;
  name: string;
  developmentLabel: string;
  bufferLabel: string;
  description: string;
  tip: string;
  bufferTip: string;
  reflectionQuestion: string;
  talkingPoint: string;
  items: Item[];
}

export interface Block {
  id: string;
  illustration: IllustrationName;
  title: string;
  category: string;
  scales: Scale[];
  /** In presentation order. */
  items: Item[];
}

interface MeasureBase {
  id: string;
  scaleIds: string[];
  cover: IllustrationName;
  durationMin: number;
  /** Undefined if the measure suits every job context. */
  jobContexts?: JobContext[];
  title: string;
  summary: string;
  rationale: string;
}

export interface Step {
  title: string;
  text: string;
  /** Defined for the steps of a programme. */
  dayRange?: [firstDay: number, lastDay: number];
}

export interface TextMeasure extends MeasureBase {
  type: 'guide' | 'programme' | 'checklist';
  steps: Step[];
}

export interface Cue {
  startSeconds: number;
  text: string;
}

export interface Clip extends MeasureBase {
  type: 'audio' | 'video';
  mediaRef: string;
  durationSeconds: number;
  cues: Cue[];
}

export type Measure = TextMeasure | Clip;

export interface ArticleSection {
  heading: string;
  paragraphs: string[];
  bullets?: string[];
}

export interface Article {
  id: string;
  group: ArticleGroup;
  illustration: IllustrationName;
  /** The scales whose detail screen links to this article. */
  scaleIds?: string[];
  helpLinePosition?: 'top' | 'bottom';
  title: string;
  summary: string;
  lead: string;
  sections: ArticleSection[];
  sources?: string[];
}

export const HELP_LINE_REGION_CODES = ['DE', 'AT', 'CH', 'GB', 'IE', 'US'] as const;

export interface HelpLine {
  regionCode: (typeof HELP_LINE_REGION_CODES)[number];
  name: string;
  phoneNumber: string;
  emergencyNumber: string;
}

/** The bundled content in one language. Array order is content order, which breaks all ties. */
export interface Content {
  blocks: Block[];
  scales: Scale[];
  measures: Measure[];
  articles: Article[];
  helpLines: HelpLine[];
}

export function getById<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  const entity = entities.find(candidate => candidate.id === id);
  if (!entity) {
    throw new Error(`id must name a content entity, received "${id}"`);
  }
  return entity;
}
