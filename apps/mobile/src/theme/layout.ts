export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { sheet: 28, card: 22, row: 18, banner: 16, tile: 11, pill: 999 };

export const sizes = {
  button: 56,
  touchTarget: 44,
  listRow: 56,
  header: 60,
  iconTile: 34,
  checkbox: 28,
  marker: 28,
  tabBar: 68,
};
