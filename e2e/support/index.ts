export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { clientOf, signInOperator, type Client, type Donor, type Operator } from './api';
export { test } from './fixtures';
export { firstOperator, type Server } from './server';
export { desk, phone, smallPhone } from './visits';
