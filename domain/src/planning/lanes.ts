export interface Placed<Item> {
  item: Item;
  lane: number;
  /** How many lanes the items that touch this one need between them. */
  lanes: number;
}

/** Sets overlapping items side by side, each in the first lane that is free. */
export function inLanes<Item extends { from: number; to: number }>(items: Item[]): Placed<Item>[] {
  const groups: { laneEnds: number[]; members: { item: Item; lane: number }[] }[] = [];
  for (const item of [...items].sort((a, b) => a.from - b.from || b.to - a.to)) {
    let group = groups.at(-1);
    if (!group || group.laneEnds.every((end) => end <= item.from)) {
      group = { laneEnds: [], members: [] };
      groups.push(group);
    }
    const free = group.laneEnds.findIndex((end) => end <= item.from);
    const lane = free === -1 ? group.laneEnds.length : free;
    group.laneEnds[lane] = item.to;
    group.members.push({ item, lane });
  }
  return groups.flatMap(({ laneEnds, members }) =>
    members.map((member) => ({ ...member, lanes: laneEnds.length })),
  );
}
