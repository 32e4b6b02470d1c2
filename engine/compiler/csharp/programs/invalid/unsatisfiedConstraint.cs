Console.WriteLine();
var pool = new Pool<int>();
class Pool<T> where T : class { }
