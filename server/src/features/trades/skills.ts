import { fieldProblem } from '@aplomb/domain/api/problem';
import { both } from '@aplomb/domain/text/localized';
import { tradeProblems } from '@aplomb/domain/trades/problems';
import type { Skill, TradeEntry } from '@aplomb/domain/trades/trade';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';
import type { Catalogue } from './catalogue';

export function skillsOf(trades: TradeEntry[]): Map<string, Skill> {
  return new Map(trades.flatMap(({ skills }) => skills).map((skill) => [skill.code, skill]));
}

async function isInUse({ db }: Tenant, { jobTypes }: Catalogue, code: string): Promise<boolean> {
  if ([...jobTypes.values()].some(({ skills }) => skills.includes(code))) return true;
  const { rows } = await sql`
    select 1 from users where ${code} = any(skills)
    union all select 1 from interventions where ${code} = any(required_skills)
    limit 1`.execute(db);
  return rows.length > 0;
}

/** A skill belongs to one trade, and stays for as long as anything names it. */
export async function checkSkills(
  tenant: Tenant,
  catalogue: Catalogue,
  trade: TradeEntry,
): Promise<void> {
  const elsewhere = skillsOf(
    [...catalogue.trades.values()].filter(({ code }) => code !== trade.code),
  );
  const repeated = trade.skills.findIndex(({ code }) => elsewhere.has(code));
  if (repeated >= 0) throw tradeProblems.codeTaken(`skills.${repeated}.code`);

  const kept = skillsOf([trade]);
  for (const { code, names } of catalogue.trades.get(trade.code)?.skills ?? []) {
    if (kept.has(code) || !(await isInUse(tenant, catalogue, code))) continue;
    throw fieldProblem(
      'skill_in_use',
      'skills',
      both(
        `“${names.en}” is in use: archive it rather than remove it.`,
        `« ${names.fr} » est utilisée : archivez-la plutôt que de la retirer.`,
      ),
    );
  }
}
