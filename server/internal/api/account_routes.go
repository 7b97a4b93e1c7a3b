package api

func registerAccountRoutes(*Router, *handlers) {}
