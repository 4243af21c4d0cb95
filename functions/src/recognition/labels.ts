/** The class of both heads for a photo without a fish, or without a lure. */
export const NO_SUBJECT_LABEL = 'no-subject';

/** The fish head's class for every species that has no class of its own. */
export const OTHER_FISH_LABEL = 'other-fish';

/** Returns whether `label` is a species or lure family, which can be offered as a candidate. */
export function isCandidateLabel(label: string): boolean {
  return label !== NO_SUBJECT_LABEL && label !== OTHER_FISH_LABEL;
}
