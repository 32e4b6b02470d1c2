import { runSource } from '../testing/runSource';
import { csharpFrontEnd } from './csharpFrontEnd';

const run = (source) => runSource(csharpFrontEnd, [{ path: 'Program.cs', source }]);

test.each([
  [
    'a filter with an effect runs after a finally block',
    `bool Log() { Console.WriteLine("filter"); return true; }
    try { try { throw new Exception(); } finally { Console.WriteLine("finally"); } } catch (Exception) when (Log()) {}`,
  ],
  [
    'a covariant array gets a value of another type',
    'object[] items = new string[1]; items[0] = 1;',
  ],
  [
    'an array of a covariant sequence is printed',
    'IEnumerable<object> items = new List<int[]> { new int[1] }; Console.WriteLine(items.First());',
  ],
  [
    'the type of a lazy sequence is named',
    'Console.WriteLine(new int[1].Select(item => item).GetType().Name);',
  ],
  ['a search by culture meets a combining mark', 'Console.WriteLine("e\\u0301".StartsWith("e"));'],
  [
    'an ArrayList is tested for a generic list',
    'object items = new ArrayList(); Console.Write(items is List<object>);',
  ],
  [
    'a Stack is converted with as to a generic sequence',
    'object items = new Stack(); var sequence = items as IEnumerable<object>;',
  ],
  [
    'a Queue is cast to a generic queue',
    'object items = new Queue(); var queue = (Queue<object>)items;',
  ],
  [
    'a SortedList is filtered by a generic dictionary type',
    'new object[] { new SortedList() }.OfType<IDictionary<object, object>>().Count();',
  ],
  ['an async void method throws', 'async void Fail() => throw new Exception(); Fail();'],
  [
    'two tasks block at the same time',
    'Task.WaitAll(Task.Run(() => Thread.Sleep(10)), Task.Run(() => Thread.Sleep(20)));',
  ],
  [
    'a pattern has a balancing group',
    'System.Text.RegularExpressions.Regex.IsMatch("a", "(?<open>a)(?<-open>b)");',
  ],
])('the program stops as not supported when %s', (_description, source) => {
  expect(run(source).failure?.message).toMatch(/^Not supported/);
});

test('a filter that only reads the exception may follow a finally block', () => {
  const source = `try { try { throw new Exception("a"); } finally { Console.Write("finally "); } }
    catch (Exception error) when (error.Message.Contains("a")) { Console.Write("caught"); }`;
  expect(run(source).output).toBe('finally caught');
});
