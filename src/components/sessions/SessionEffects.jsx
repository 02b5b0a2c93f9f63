export default function SessionEffects() {
  return null;
}
