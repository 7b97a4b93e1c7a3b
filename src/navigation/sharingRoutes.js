export const shareTabRoutes = [];

export const activityTabRoutes = [];

export const sharingRoutes = [];

export const lapsedSharingRoutes = [];

export const sharingBanners = [];
