export const TEST_SHOPPER = {
  email: 'shopper@wislet.test',
  password: 'wislet-shopper',
  displayName: 'Demo Shopper',
};
export const TEST_OPERATOR = {
  email: 'operator@wislet.test',
  password: 'wislet-operator',
  displayName: 'Wislet',
};
