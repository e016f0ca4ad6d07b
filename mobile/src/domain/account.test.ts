import { reconcile } from './account';

const krus = { code: '1381300047', name: 'Krus na Ligas', city: 'Quezon City' };
const lahug = { code: '0730600041', name: 'Lahug', city: 'Cebu City' };
const accountIn = (home) => ({
  userId: 'nena',
  language: 'en',
  home,
  homeBarangay: home?.code ?? null,
});

test.each([
  ['a new phone takes the account’s barangay', krus, null, null, krus, false],
  ['so does one that chose another before signing in', krus, lahug, 'anonymous', krus, false],
  ['an account with none takes the phone’s', null, lahug, 'anonymous', lahug, true],
  ['a later choice on the phone reaches the account', krus, lahug, 'nena', lahug, true],
  ['a phone with none never clears the account’s', krus, null, 'nena', krus, false],
])('%s', (_, ofAccount, home, homeOf, kept, sent) => {
  expect(reconcile(accountIn(ofAccount), { language: 'en', home, homeOf })).toEqual({
    home: kept,
    change: sent ? { language: 'en', homeBarangay: kept.code } : null,
  });
});

test('the phone’s language reaches the account', () => {
  const { change } = reconcile(accountIn(krus), { language: 'fil', home: null, homeOf: null });
  expect(change).toEqual({ language: 'fil', homeBarangay: krus.code });
});
