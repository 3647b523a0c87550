/** The native side of Android's date picker. A test sets the moment that the user `picks`; without one they cancel. */
const datePicker = {
  picks: null,

  async open({ maximumDate }) {
    const timestamp = datePicker.picks?.getTime();
    datePicker.picks = null;
    if (timestamp > maximumDate) throw new Error('That date is greyed out.');
    return timestamp ? { action: 'dateSetAction', timestamp, utcOffset: 0 } : { action: 'dismissedAction' };
  },
};

export default datePicker;
