export default function SessionBar() {
  return null;
}
