export const consentRoutes = <></>;
