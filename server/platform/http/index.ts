export type { AccessChecks, Caller, CompanyScope } from './access';
export { createHttpServer } from './http-server';
export { ProblemError } from './problem-error';
export { defineRoute, type Download, type Route } from './route';
