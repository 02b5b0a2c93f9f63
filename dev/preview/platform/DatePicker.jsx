export default function DatePicker({ value, locale, onChange, onDismiss }) {
  return (
    <input
      type="date"
      className="date-picker"
      data-testid="date-picker"
      lang={locale}
      defaultValue={value}
      autoFocus
      // While a year is being typed, the input reports the years 0002, 0020 and 0202.
      min="2000-01-01"
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
    />
  );
}
