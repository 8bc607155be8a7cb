import { z } from 'zod';
import { out } from '../api/fields';
import { question } from '../checklists/template';
import { photo } from '../interventions/captures';
import { describeQuantity, material } from '../materials/material';
import { dotted } from '../text/dotted';
import type { Language } from '../text/localized';
import { listedJob } from './selection';

/** A job as a site's history tells it. */
export const visit = listedJob
  .pick({
    id: true,
    number: true,
    title: true,
    type: true,
    status: true,
    outcome: true,
    nonCompliant: true,
    siteAddress: true,
    technicianName: true,
    listedAt: true,
    completedAt: true,
    onSiteMin: true,
  })
  .extend({
    report: z.string(),
    photos: z.array(photo),
    materials: z.array(material.pick({ names: true, quantity: true, unit: true })),
    hasOpenDefect: z.boolean(),
  });
export type SiteVisit = z.infer<typeof visit>;

export function partsUsed({ materials }: SiteVisit, language: Language): string {
  return dotted(
    ...materials.map((line) => `${line.names[language]} (${describeQuantity(line, language)})`),
  );
}

/** One measure of a piece of equipment, visit after visit. It is worded as at the latest. */
export const readingSeries = question.pick({ code: true, labels: true, limits: true }).extend({
  unit: z.string(),
  points: z.array(
    z.object({
      interventionId: out.id,
      at: out.instant,
      value: z.number(),
      withinLimits: z.boolean(),
    }),
  ),
});
export type ReadingSeries = z.infer<typeof readingSeries>;
