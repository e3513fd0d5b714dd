import { catalogueEntry } from './catalogue';

/** Common jobs. The paperwork is in none, as it belongs on the list of things to do. */
export const starterSets = {
  wallpaperAndFloor: ['protection', 'demolition', 'wallpaper', 'flooring', 'cleaning'],
  bathroom: [
    'protection',
    'demolition',
    'plumbing',
    'waterproofing',
    'tiling',
    'bathroom',
    'grout',
    'silicone',
  ],
  bathroomOverlay: ['protection', 'demolition', 'tiling', 'bathroom', 'grout', 'silicone'],
  kitchen: [
    'protection',
    'demolition',
    'plumbing',
    'electrical',
    'tiling',
    'kitchen',
    'lighting',
    'silicone',
  ],
  wholeHome: [
    'protection',
    'demolition',
    'plumbing',
    'windows',
    'waterproofing',
    'electrical',
    'carpentry',
    'tiling',
    'bathroom',
    'film',
    'elastic_coat',
    'wallpaper',
    'flooring',
    'kitchen',
    'built_ins',
    'lighting',
    'silicone',
    'cleaning',
    'final_check',
  ],
} satisfies Record<string, string[]>;

export type StarterSet = keyof typeof starterSets;

/** The catalogue's days are a whole home's. These are a set's own, where it needs fewer. */
const OWN_DAYS: Record<StarterSet, Partial<Record<string, number>>> = {
  wallpaperAndFloor: { demolition: 1 },
  bathroom: { demolition: 1, tiling: 2 },
  bathroomOverlay: { demolition: 1, tiling: 1 },
  kitchen: { demolition: 1, electrical: 1, tiling: 1 },
  wholeHome: {},
};

export const STARTER_SETS = Object.keys(starterSets) as StarterSet[];

/**
 * The work days that these sets need of a trade between them: their own added up, but never more
 * than a whole home's. Null means the catalogue's.
 */
export function starterDays(sets: readonly StarterSet[], code: string): number | null {
  const days = sets
    .filter((set) => starterSets[set].includes(code))
    .reduce((sum, set) => sum + (OWN_DAYS[set][code] ?? Infinity), 0);
  return days > 0 && days < (catalogueEntry(code)?.defaultWorkDays ?? 0) ? days : null;
}

/** The sets that these trades make up, without one that is only part of another. */
export function starterSetsIn(codes: readonly string[]): StarterSet[] {
  const isWithin = (set: StarterSet, all: readonly string[]): boolean =>
    starterSets[set].every((code) => all.includes(code));
  const held = STARTER_SETS.filter((set) => isWithin(set, codes));
  return held.filter((set) => !held.some((it) => it !== set && isWithin(set, starterSets[it])));
}
