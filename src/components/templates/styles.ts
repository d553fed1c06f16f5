import { makeStyles } from '../../hooks/makeStyles';
import { size, space } from '../../theme';

export const useStyles = makeStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  header: { backgroundColor: palette.header },
  headerContent: { paddingVertical: space.sm + space.xs, gap: space.sm },
  /** Carries the header down behind the first card, and scrolls away with it. */
  overlap: {
    height: size.overlap,
    marginBottom: -size.overlap,
    backgroundColor: palette.header,
  },
  body: { flex: 1 },
  moreHint: {
    position: 'absolute',
    right: space.lg,
    bottom: space.xs,
    pointerEvents: 'none',
  },
  cards: { gap: space.md, paddingBottom: space.md },
  list: { paddingBottom: space.sm },
  item: { paddingBottom: space.sm },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  footerContent: { paddingVertical: space.sm },
}));
