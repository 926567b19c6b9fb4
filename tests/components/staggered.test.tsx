import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { Staggered } from '@/components/ui/staggered';

function listTexts() {
  return screen.getAllByRole('text').map((element) => element.props.children);
}

function renderLines(lines: string[], onMount: (line: string) => void = () => undefined) {
  return (
    <Staggered>
      {lines.map((line) => (
        <Line key={line} line={line} onMount={onMount} />
      ))}
    </Staggered>
  );
}

function Line({ line, onMount }: { line: string; onMount: (line: string) => void }) {
  useEffect(() => onMount(line), [line, onMount]);
  return <Text>{line}</Text>;
}

test('every child is shown in the end, in order', () => {
  render(renderLines(['a', 'b', 'c', 'd']));

  expect(listTexts()).toEqual(['a', 'b', 'c', 'd']);
});

test('a child that is added later is shown', () => {
  render(renderLines(['a']));

  screen.rerender(renderLines(['a', 'b', 'c']));

  expect(listTexts()).toEqual(['a', 'b', 'c']);
});

test('a child mounts only once while the others follow', () => {
  const mountedLines: string[] = [];

  render(renderLines(['a', 'b', 'c'], (line) => void mountedLines.push(line)));

  expect(mountedLines).toEqual(['a', 'b', 'c']);
});
