package api

func registerSharingRoutes(*Router, *handlers) {}
