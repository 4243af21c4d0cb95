import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FeedComment } from '../../domain/community/comments';
import type { FeedPost } from '../../domain/community/posts';

export type OptionsStep = 'menu' | 'report' | 'block';

export interface ContentOptions {
  isOpen: boolean;
  step: OptionsStep;
  /** Kept after closing, so that the sheet does not go blank while it slides away. */
  content: FeedPost | FeedComment | null;
  openOptions(content: FeedPost | FeedComment): void;
  setStep(step: OptionsStep): void;
  closeOptions(): void;
}

/** The state of a ContentOptionsSheet, which one screen shares between its posts and comments. */
export function useContentOptions(): ContentOptions {
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<OptionsStep>('menu');
  const [content, setContent] = useState<ContentOptions['content']>(null);
  const openOptions = useCallback((nextContent: FeedPost | FeedComment) => {
    Keyboard.dismiss();
    setContent(nextContent);
    setStep('menu');
    setIsOpen(true);
  }, []);
  return { isOpen, step, content, openOptions, setStep, closeOptions: () => setIsOpen(false) };
}
