export default function ClaimSync() {
  return null;
}
