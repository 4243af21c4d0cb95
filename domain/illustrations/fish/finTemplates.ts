import type { PairedFinKind, TailKind } from './types';

/** Control points of a fin's outer edge, as parallel coordinate lists. */
export interface FinTemplate {
  x: number[];
  y: number[];
}

/** Trailing edges from the upper to the lower tip. x is in tail lengths and y in half spans. */
export const TAIL_TEMPLATES: Record<TailKind, FinTemplate> = {
  round: {
    x: [0.62, 0.86, 0.99, 1.03, 0.99, 0.86, 0.62],
    y: [-1.04, -0.85, -0.42, 0, 0.42, 0.85, 1.04],
  },
  square: {
    x: [0.88, 1, 0.99, 0.93, 0.99, 1, 0.88],
    y: [-1, -1.02, -0.55, 0, 0.55, 1.02, 1],
  },
  notched: {
    x: [0.82, 1.03, 0.99, 0.85, 0.78, 0.85, 0.99, 1.03, 0.82],
    y: [-1, -1.02, -0.58, -0.2, 0, 0.2, 0.58, 1.02, 1],
  },
  forked: {
    x: [0.9, 1.05, 0.88, 0.62, 0.44, 0.62, 0.88, 1.05, 0.9],
    y: [-1, -1.03, -0.6, -0.2, 0, 0.2, 0.6, 1.03, 1],
  },
  lunate: {
    x: [0.92, 1.08, 0.74, 0.5, 0.4, 0.5, 0.74, 1.08, 0.92],
    y: [-0.98, -1.04, -0.62, -0.25, 0, 0.25, 0.62, 1.04, 0.98],
  },
  heterocercal: {
    x: [0.92, 1.1, 0.82, 0.56, 0.4, 0.38, 0.44, 0.46, 0.34],
    y: [-1.04, -1.1, -0.6, -0.22, 0.03, 0.28, 0.55, 0.8, 0.76],
  },
};

/** Ray tips from the leading to the trailing ray, in fin lengths, for a fin that points along x. */
export const PAIRED_FIN_TEMPLATES: Record<PairedFinKind, FinTemplate> = {
  round: { x: [0.72, 0.98, 1.03, 0.88, 0.6], y: [-0.26, -0.2, 0.04, 0.27, 0.3] },
  pointed: { x: [0.85, 1.06, 0.88, 0.7, 0.48], y: [-0.14, -0.09, 0.08, 0.21, 0.22] },
  sickle: { x: [0.8, 1.08, 0.7, 0.42, 0.24], y: [-0.11, 0.02, 0.01, 0.08, 0.16] },
};
