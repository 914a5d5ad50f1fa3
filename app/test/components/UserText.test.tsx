import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { UserText } from '../../src/components/common/UserText';
import { splitLinks } from '../../src/components/common/userTextParsing';

test.each([
  ['نحتاج اجتماعات أقل!', 'rtl', 'right'],
  ['1. שלום', 'rtl', 'right'],
  ['Fewer meetings, من فضلك', 'ltr', 'left'],
  ['如何改进会议', 'ltr', 'left'],
])('"%s" runs %s and aligns %s', (text, writingDirection, textAlign) => {
  render(<UserText>{text}</UserText>);
  expect(screen.getByText(text)).toHaveStyle({ writingDirection, textAlign });
});

test('a tap on a link opens it', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<UserText hasLinks>See https://example.com/plan for more</UserText>);
  fireEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test.each([
  ['See https://example.com/a.', ['https://example.com/a']],
  ['(http://example.com/a), then', ['http://example.com/a']],
  ['https://example.com/Queue_(data)', ['https://example.com/Queue_(data)']],
  ['https://example.com/\u202Efdp.exe', ['https://example.com/']],
  ['javascript:alert(1) file:///etc https://', []],
])('the links of "%s" are %j', (text, expected) => {
  const links = splitLinks(text).filter(segment => segment.isLink);
  expect(links.map(link => link.text)).toEqual(expected);
});

test('splitting out links changes no character', () => {
  const part = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl());
  const keepsText = fc.property(fc.array(part), parts => {
    const text = parts.join('');
    expect(
      splitLinks(text)
        .map(segment => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(keepsText, { seed: 1 });
});
