import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { CodeField } from './CodeField';

test.each(['123 456', '١٢٣٤٥٦', '۱۲۳۴۵۶', 'Code: 1234567'])(
  'normalises the pasted text %j to six ASCII digits',
  async text => {
    const onChangeText = jest.fn();
    await renderComponent(
      <CodeField label="Code" value="" onChangeText={onChangeText} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChangeText).toHaveBeenCalledWith('123456');
  },
);
