import { z } from 'zod/v3';

import {
  ARTICLE_GROUPS,
  HELP_LINE_REGION_CODES,
  ILLUSTRATION_NAMES,
  JOB_CONTEXTS,
  SCALE_KINDS,
} from '../../utils/content';

const id = z.string().regex(/^[a-z0-9_]+$/);
const text = z.string().min(1);
const illustration = z.enum(ILLUSTRATION_NAMES);
const positiveInteger = z.number().int().positive();
const measureFields = { id, scaleIds: z.array(id).min(1), cover: illustration };

/** What all languages share: IDs, links between entities, and timing. */
export const structureSchema = z.object({
  questionnaire: z.object({
    blocks: z.array(z.object({ id, illustration })),
    scales: z.array(
      z.object({ id, blockId: id, kind: z.enum(SCALE_KINDS), personal: z.boolean() }),
    ),
    items: z.array(z.object({ id, scaleId: id, reversed: z.boolean() })),
  }),
  measures: z.array(
    z.object({
      ...measureFields,
      type: z.enum(['guide', 'programme', 'checklist']),
      durationMin: positiveInteger,
      jobContexts: z.array(z.enum(JOB_CONTEXTS)).min(1).optional(),
      stepDays: z.array(z.tuple([positiveInteger, positiveInteger])).optional(),
    }),
  ),
  clips: z.array(
    z.object({
      ...measureFields,
      type: z.enum(['audio', 'video']),
      mediaRef: z.string().regex(/^[a-z0-9-]+\.(m4a|mp4)$/),
      durationSeconds: positiveInteger,
      cueStartSeconds: z.array(z.number().nonnegative()).min(1),
    }),
  ),
  articles: z.array(
    z.object({
      id,
      group: z.enum(ARTICLE_GROUPS),
      illustration,
      scaleIds: z.array(id).optional(),
      helpLinePosition: z.enum(['top', 'bottom']).optional(),
    }),
  ),
  helpLines: z.array(
    z.object({
      regionCode: z.enum(HELP_LINE_REGION_CODES),
      name: text,
      phoneNumber: text,
      emergencyNumber: text,
    }),
  ),
});

const measureTextFields = { title: text, summary: text, rationale: text };

/** The text of one language, keyed by the IDs of the structure. */
export const translationSchema = z.object({
  questionnaire: z.object({
    blocks: z.record(z.object({ title: text, category: text })),
    scales: z.record(
      z.object({
        name: text,
        developmentLabel: text,
        bufferLabel: text,
        description: text,
        tip: text,
        bufferTip: text,
        reflectionQuestion: text,
        talkingPoint: text,
      }),
    ),
    items: z.record(text),
  }),
  measures: z.record(
    z.object({ ...measureTextFields, steps: z.array(z.object({ title: text, text })) }),
  ),
  clips: z.record(z.object({ ...measureTextFields, cues: z.array(text) })),
  articles: z.record(
    z.object({
      title: text,
      summary: text,
      lead: text,
      sections: z.array(
        z.object({ heading: text, paragraphs: z.array(text), bullets: z.array(text).optional() }),
      ),
      sources: z.array(text).optional(),
    }),
  ),
});

export type Structure = z.infer<typeof structureSchema>;
export type Translation = z.infer<typeof translationSchema>;
