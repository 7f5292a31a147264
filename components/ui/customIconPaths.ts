/** Stroke paths on a 24 × 24 grid, for symbols that Ionicons lacks. */
export const CUSTOM_ICON_PATHS = {
  keyboard:
    'M4.5 5h15A2.5 2.5 0 0 1 22 7.5v9a2.5 2.5 0 0 1-2.5 2.5h-15A2.5 2.5 0 0 1 2 16.5v-9A2.5 2.5 0 0 1 4.5 5zM6 10h.2M9.9 10h.2M13.9 10h.2M17.8 10h.2M8 14.5h8',
  syringe:
    'M14 6l4 4-8.5 8.5h-4v-4zM12.5 4.5l7 7M16 8l3.5-3.5M17.5 2.5l4 4M5.5 18.5l-3 3M11.5 8.5l1.7 1.7M8.7 11.3l1.7 1.7',
};
