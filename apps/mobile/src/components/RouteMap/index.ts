export * from './RouteMap';
