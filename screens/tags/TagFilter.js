import Picker from '../../components/Picker';

/** Narrows to one of `tags`, or with null to none. */
export default function TagFilter({ tags, chosen = null, ...props }) {
  const options = [null, ...tags].map((key) => ({ key, label: key ?? 'Any tag' }));
  return (
    <Picker title="Tag" text={chosen ?? 'Tag'} on={Boolean(chosen)} options={options} chosen={chosen} {...props} />
  );
}
