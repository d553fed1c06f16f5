import type { ImageSourcePropType } from 'react-native';

export interface FigureAsset {
  source: ImageSourcePropType;
  aspectRatio: number;
}

type LoadJson = () => Promise<{ default: unknown }>;

/** The files of a built bank, each loaded on first use. */
export interface BankSource {
  index: LoadJson;
  topics: Record<string, LoadJson>;
  figures: Partial<Record<string, FigureAsset>>;
}
