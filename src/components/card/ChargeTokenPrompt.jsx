export default function ChargeTokenPrompt() {
  return null;
}
