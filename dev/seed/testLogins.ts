export interface TestLogin {
  uid: string;
  email: string;
  password: string;
  displayName: string;
  isPro: boolean;
}

export const FREE_LOGIN: TestLogin = {
  uid: 'test-free-angler',
  email: 'free@riffle.test',
  password: 'riffle-free',
  displayName: 'Sam Rivers',
  isPro: false,
};

export const PRO_LOGIN: TestLogin = {
  uid: 'test-pro-angler',
  email: 'pro@riffle.test',
  password: 'riffle-pro',
  displayName: 'Jo Lindqvist',
  isPro: true,
};

export const TEST_LOGINS = [FREE_LOGIN, PRO_LOGIN];
