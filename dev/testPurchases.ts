export const TEST_PURCHASES = [
  { email: 'owner@shelftally.test', quantity: 1 },
  { email: 'crew@shelftally.test', quantity: 30 },
];
