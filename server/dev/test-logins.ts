export const TEST_SHOPPER = {
  email: 'shopper@wislet.test',
  password: 'wislet-shopper',
  displayName: 'Demo Shopper',
  phone: '+9613000000',
};
export const TEST_OPERATOR = {
  email: 'operator@wislet.test',
  password: 'wislet-operator',
  displayName: 'Wislet',
};
export const TEST_SELLER = {
  email: 'seller@wislet.test',
  password: 'wislet-seller',
  displayName: 'Demo Seller',
};
