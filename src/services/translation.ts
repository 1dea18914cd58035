import type { ComponentType } from 'react';

export interface TranslationRequest {
  texts: string[];
  /** ISO 639-1 code. */
  sourceLanguage: string;
  /** ISO 639-1 code. */
  targetLanguage: string;
}

type TranslationResult =
  | {
      status: 'translated';
      /** In the order of the request's `texts`. */
      texts: string[];
      /** Name of the engine, which must be displayed beside the translation. */
      attribution: string;
    }
  | { status: 'unsupported' };

export interface TranslationService {
  /** Invisible view that must be mounted once: iOS ties a translation session to a view. */
  Host: ComponentType;
  /** Translates on the device. Rejects when a language download fails or is declined. */
  translate(request: TranslationRequest): Promise<TranslationResult>;
}
