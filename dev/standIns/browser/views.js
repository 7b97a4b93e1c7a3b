import { useAppTheme } from '../../../src/components';
import { fonts, radius, sizes, spacing } from '../../../src/constants/theme';
import { createTextDateTimePicker } from '../createTextDateTimePicker';

function DateTimeInput({ title, mode, text, minimum, maximum, onChangeText }) {
  const { colors, dark } = useAppTheme();
  return (
    <input
      aria-label={title}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      value={text}
      min={minimum}
      max={maximum}
      onChange={(event) => onChangeText(event.target.value)}
      style={{
        minHeight: sizes.button,
        paddingInline: spacing.md,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radius.input,
        background: colors.inputBackground,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}

export const DateTimePicker = createTextDateTimePicker(DateTimeInput);

export function HtmlView({ html, title }) {
  // Without this base, a link to a section of the page would load the app into the frame.
  const page = html.replace(/<head[^>]*>/, '$&<base href="about:srcdoc">');
  return <iframe title={title} srcDoc={page} style={{ flex: 1, width: '100%', border: 0 }} />;
}
