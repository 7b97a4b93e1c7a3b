export const homeTabRoutes = [];

export const sittersTabRoutes = [];

export const guideRoutes = [];
