export const SCREENS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscapeTablet: { width: 1180, height: 820 },
};
