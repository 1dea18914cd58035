import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { SkillChips } from './SkillChips';

test.each([
  ['adds an unselected skill', 'Cooking', ['teaching', 'design', 'cooking']],
  ['removes a selected skill', 'Teaching', ['design']],
])('%s', async (_name, label, expectedSkills) => {
  const onChange = jest.fn();
  await renderComponent(
    <SkillChips value={['teaching', 'design']} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('checkbox', { name: label }));

  expect(onChange).toHaveBeenCalledWith(expectedSkills);
});
