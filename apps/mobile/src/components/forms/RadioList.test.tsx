import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { RadioList } from './RadioList';

jest.useFakeTimers();

it('mounts only the first rows of a long list', () => {
  const options = Array.from({ length: 200 }, (_, index) => ({
    value: String(index),
    title: `Report ${index}`,
  }));

  renderWithProviders(
    <RadioList label="Report" options={options} selectedValue="0" onSelect={jest.fn()} />,
  );

  expect(screen.getAllByRole('radio')).toHaveLength(18);
});
