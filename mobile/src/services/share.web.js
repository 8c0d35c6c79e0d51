export async function shareLink({ title, url }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch(error => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
