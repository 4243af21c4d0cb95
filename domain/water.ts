export const CLARITIES = ['clear', 'stained', 'muddy'] as const;
export type Clarity = (typeof CLARITIES)[number];

export const COVERS = ['weedy', 'rocky', 'wood', 'docks'] as const;
export type Cover = (typeof COVERS)[number];
