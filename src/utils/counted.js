/** "1 photo", "3 photos". */
export default function counted(count, one, many = `${one}s`) {
  return `${count} ${count === 1 ? one : many}`;
}
