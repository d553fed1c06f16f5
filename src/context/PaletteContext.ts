import { createContext, useContext } from 'react';
import { type Palette, palettes } from '../theme';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);
