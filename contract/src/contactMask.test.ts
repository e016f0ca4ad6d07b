import { describe, expect, it } from 'vitest';

import { maskContacts } from './contactMask';

describe('maskContacts', () => {
  it.each([
    '09171234567',
    '0917-123-4567',
    '0917 123 4567',
    '0917.123.4567',
    '0917 - 123 - 4567',
    '0917/123/4567',
    '(0917) 123 4567',
    '0917 123 45 67',
    '09-17-12-34-567',
    '0 9 1 7 1 2 3 4 5 6 7',
    '917 123 4567',
    '0917-500-1000',
    'O917 123 456O',
    '0917 123 456',
    '０９１７１２３４５６７',
    'zero nine one seven 123 four five six seven',
    '+639171234567',
    '+63 917 123 4567',
    '+63 (917) 123-4567',
    '(+63) 917-123-4567',
    '+63 0917 123 4567',
    '639171234567',
    '0063 917 123 4567',
    '+971 50 123 4567',
    '(02) 8123 4567',
    '02-8123-4567',
    '+63 2 8123 4567',
    '(032) 234-5678',
    '8123-4567',
    '8123 4567',
    '8-123-4567',
    '234-5678',
    '234 5678',
    '81234567',
    'juan.delacruz@gmail.com',
    'JUAN_23@Yahoo.com.ph',
    'niño@example.test',
    'juan@gmail',
    'juan @ gmail . com',
    'juan at gmail dot com',
    'juan dot cruz at gmail dot com',
    'juan(at)opisina(dot)ph',
    'juan23 gmail dot com',
    'fb.com/juan.delacruz',
    'facebook.com/profile.php?id=100012345678901',
    'https://www.facebook.com/share/1AbC/',
    'm.me/juan.dc',
    't.me/juandc',
    'wa.me/639171234567',
    'bit.ly/hanap',
    'www.hanap.example',
    'fb dot com slash juan',
    'viber://chat?number=639171234567',
    '@juan_dc',
    '@juan.delacruz',
  ])('hides %s', (contact) => {
    expect(maskContacts(`Tawag po sa ${contact}, salamat.`)).toBe('Tawag po sa •••, salamat.');
  });

  it.each([
    ['FB: Juan Dela Cruz. Salamat', 'FB: •••. Salamat'],
    ['ig:juan_23', 'ig:•••'],
    ['txt09171234567po', 'txt•••po'],
    ['09171234567/09281234567', '•••/•••'],
    ['0917 123 4567 o 0928 123 4567', '••• o •••'],
    ['0917 123 4567 12 kg', '••• 12 kg'],
    ['Nawala 01/08/2027 0917 123 4567', 'Nawala 01/08/2027 •••'],
    ['Tel.0281234567', 'Tel.•••'],
  ])('keeps the words around a contact in %s', (typed, shown) => {
    expect(maskContacts(typed)).toBe(shown);
    expect(maskContacts(shown)).toBe(shown);
  });

  it.each([
    'Nawala noong 2027-01-08, 09/12/2026 3.45 pm, o 08.01.2027',
    'Last seen 09-12-26 10:30, January 9, 2027 at 9:15',
    'Bandang 08:00 - 09:30, 12.5 kg, 10-12 kilos',
    '1234 Rizal St., Blk 12 Lot 34, Unit 305 1234 Taft Ave, Quezon City 1105',
    'Brgy. 76, Zone 9, Km 23',
    'Reward ₱5,000, P1000000 o 500-1000 pesos',
    'Kasama namin 2019-2026',
    'Microchip 900123456789012',
    'Nakita @ Jollibee. Mabait siya @5pm',
    'Puti at itim. Come home, Niño 🐕',
    'Nakita ko sa FB kahapon. Sto.Niño chapel！',
    '<b>May dot sa ilong</b>\nat mahaba ang buntot',
  ])('leaves %s alone', (text) => {
    expect(maskContacts(text)).toBe(text);
  });
});
