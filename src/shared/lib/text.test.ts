import { characterCount, clip, fold, listItems, typedNumber } from './text';

test.each([
    ['10 min', 10],
    ['１０', 10],
    [' 7,5 ', 8],
    ['soon', undefined],
])('%s is read as %s', (text, number) => expect(typedNumber(text)).toBe(number));

test('a length limit never cuts an emoji in half', () => {
    expect(clip('ab👨‍👩‍👧‍👦cd', 3)).toBe('ab👨‍👩‍👧‍👦');
    expect(characterCount('🇧🇷é')).toBe(2);
});

test('pasted lines lose their bullets and numbers, and keep their own', () => {
    const pasted = '\ufeff- Sink\r\n\r\n2) Taps\n• Mirror\n- [x] Bin\n１．窓\n1.5 l of water\n2 towels\n-';
    expect(listItems(pasted)).toEqual(['Sink', 'Taps', 'Mirror', 'Bin', '窓', '1.5 l of water', '2 towels']);
});

test('search ignores case, accents and spaces', () => expect(fold('  CAFÉ   Straße ')).toBe('cafe strasse'));
