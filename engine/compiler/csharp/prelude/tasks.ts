import { writeEach } from '../../classModel/writeRepeated';

function writeInterlocked(type: string): string {
  return `public static ${type} Increment(ref ${type} location) => ++location;
    public static ${type} Decrement(ref ${type} location) => --location;
    public static ${type} Add(ref ${type} location1, ${type} value) => location1 += value;`;
}

/**
 * Tasks of console programs. They share one thread, and the clock jumps to the end of a delay, so a
 * program has one of the orders of events that .NET allows.
 */
export const TASKS = String.raw`
namespace System {
  static partial class Helpers {
    /// The generator yields each task that it awaits.
    public static Task<T> StartAsyncWithResult<T>(Func<object> start) {
      var task = new Task<T>();
      DriveGenerator(Native.Reinterpret<object, NativeGenerator<object>>(start()), task, result => task.Succeed(Native.Reinterpret<object, T>(result)));
      return task;
    }
    public static Task StartAsync(Func<object> start) {
      var task = new Task();
      DriveGenerator(Native.Reinterpret<object, NativeGenerator<object>>(start()), task, _ => task.Complete(null));
      return task;
    }
    /// Nothing can catch an exception of an async void method, so it ends the program.
    public static void StartAsyncVoid(Func<object> start) {
      Task task = StartAsync(start);
      task.WhenCompleted(() => Scheduler.UnhandledException ??= task.failure);
      Scheduler.CheckUnhandledException();
    }
    static void DriveGenerator(NativeGenerator<object> generator, Task task, Action<object> finish) {
      GeneratorStep<object> step;
      try {
        do step = generator.Next(); while (!step.Done && ((Task)step.Value).IsCompleted);
      } catch (Exception exception) {
        task.Complete(exception);
        return;
      }
      if (step.Done) finish(step.Value);
      else ((Task)step.Value).WhenCompleted(() => DriveGenerator(generator, task, finish));
    }
    public static void GetTaskResult(Task task) => task.GetAwaiter().GetResult();
    public static T GetTaskResult<T>(Task<T> task) => task.GetAwaiter().GetResult();
  }
}

namespace System.Threading {
  /// Runs queued work while the program blocks. A blocked caller resumes only after the work that it runs has returned.
  static class Scheduler {
    static readonly PriorityQueue<Action, (double Time, int Order)> queue = new();
    static readonly List<Func<bool>> blockedConditions = new();
    static int queuedCount;
    static double time;
    public static Exception UnhandledException;
    public static void Enqueue(double delay, Action work) => queue.Enqueue(work, (time + delay, queuedCount++));
    public static void CheckUnhandledException() {
      if (UnhandledException != null) Native.ThrowFault("unsupported", "an exception in an async void method: " + UnhandledException.Message);
    }
    public static void BlockUntil(Func<bool> isDone) {
      while (!isDone()) {
        if (!queue.TryDequeue(out Action work, out var due)) Native.ThrowFault("unsupported", "waiting for a task that never completes");
        if (due.Time > time && blockedConditions.Exists(isBlockOver => isBlockOver())) {
          Native.ThrowFault("unsupported", "tasks that block at the same time; use await");
        }
        Clock.SkippedMilliseconds += due.Time - time;
        time = due.Time;
        blockedConditions.Add(isDone);
        work();
        blockedConditions.RemoveAt(blockedConditions.Count - 1);
        CheckUnhandledException();
      }
    }
    public static void Sleep(double milliseconds) {
      // Another task could enter a lock that the sleeper holds.
      if (Helpers.HasUsedLock && queue.Count > 0) Native.ThrowFault("unsupported", "Thread.Sleep in tasks that use lock");
      bool isOver = false;
      Enqueue(milliseconds, () => isOver = true);
      BlockUntil(() => isOver);
    }
  }

  public static class Thread {
    public static void Sleep(int millisecondsTimeout) => Scheduler.Sleep(millisecondsTimeout);
    public static void Sleep(TimeSpan timeout) => Scheduler.Sleep(timeout.TotalMilliseconds);
  }

  public static class Interlocked {
    ${writeEach(['int', 'long'], writeInterlocked)}
  }
}

namespace System.Threading.Tasks {
  public class Task {
    readonly List<Action> continuations = new();
    internal Exception failure;
    AggregateException allFailures;
    internal Task() {}
    public bool IsCompleted { get; private set; }
    public bool IsFaulted => failure != null;
    public bool IsCompletedSuccessfully => IsCompleted && !IsFaulted;
    public AggregateException Exception => IsFaulted ? allFailures ??= new AggregateException(failure) : null;
    internal void Complete(Exception exception) {
      (IsCompleted, failure) = (true, exception);
      foreach (Action continuation in continuations) continuation();
    }
    internal void WhenCompleted(Action continuation) {
      if (IsCompleted) continuation();
      else continuations.Add(continuation);
    }
    internal void Block() => Scheduler.BlockUntil(() => IsCompleted);
    public void Wait() {
      Block();
      if (IsFaulted) throw Exception;
    }
    public TaskAwaiter GetAwaiter() => new(this);
    public Task ConfigureAwait(bool continueOnCapturedContext) => this;
    public Task ContinueWith(Action<Task> continuationAction) => RunAfter(this, () => continuationAction(this));
    public Task<TResult> ContinueWith<TResult>(Func<Task, TResult> continuationFunction) => RunAfter(this, () => continuationFunction(this));
    internal static Task RunAfter(Task earlier, Action work) => RunAfter(earlier, () => { work(); return true; });
    internal static Task<T> RunAfter<T>(Task earlier, Func<T> work) {
      var task = new Task<T>();
      earlier.WhenCompleted(() => Scheduler.Enqueue(0, () => task.Settle(work)));
      return task;
    }

    public static TaskFactory Factory => new TaskFactory();
    public static Task CompletedTask => FromResult(true);
    public static Task<TResult> FromResult<TResult>(TResult result) {
      var task = new Task<TResult>();
      task.Succeed(result);
      return task;
    }
    public static Task Yield() => Run(() => {});
    public static Task Delay(TimeSpan delay) => Delay((int)delay.TotalMilliseconds);
    public static Task Delay(int millisecondsDelay) {
      var task = new Task();
      if (millisecondsDelay < -1) Native.ThrowFault("unsupported", "a negative delay");
      if (millisecondsDelay == 0) task.Complete(null);
      if (millisecondsDelay > 0) Scheduler.Enqueue(millisecondsDelay, () => task.Complete(null));
      return task;
    }
    public static Task Run(Action action) => RunAfter(CompletedTask, action);
    public static Task<TResult> Run<TResult>(Func<TResult> function) => RunAfter(CompletedTask, function);
    public static async Task Run(Func<Task> function) => await await RunAfter<Task>(CompletedTask, function);
    public static async Task<TResult> Run<TResult>(Func<Task<TResult>> function) => await await RunAfter<Task<TResult>>(CompletedTask, function);

    static Task<T> Join<T>(Task[] tasks, Func<T> getResult) {
      var joined = new Task<T>();
      int remainingCount = tasks.Length + 1;
      void CountDown() {
        if (--remainingCount > 0) return;
        Exception[] failures = tasks.Where(task => task.IsFaulted).Select(task => task.failure).ToArray();
        if (failures.Length > 0) joined.allFailures = new AggregateException(failures);
        joined.Settle(() => failures.Length > 0 ? throw failures[0] : getResult());
      }
      foreach (Task task in tasks) task.WhenCompleted(CountDown);
      CountDown();
      return joined;
    }
    public static Task WhenAll(params Task[] tasks) => Join(tasks, () => true);
    public static Task WhenAll(IEnumerable<Task> tasks) => WhenAll(tasks.ToArray());
    public static Task<TResult[]> WhenAll<TResult>(params Task<TResult>[] tasks) => Join(tasks, () => Array.ConvertAll(tasks, task => task.Result));
    public static Task<TResult[]> WhenAll<TResult>(IEnumerable<Task<TResult>> tasks) => WhenAll(tasks.ToArray());
    static Task<T> Race<T>(IEnumerable<T> tasks) where T : Task {
      var race = new Task<T>();
      foreach (T task in tasks) task.WhenCompleted(() => { if (!race.IsCompleted) race.Succeed(task); });
      return race;
    }
    public static Task<Task> WhenAny(params Task[] tasks) => Race(tasks);
    public static Task<Task> WhenAny(IEnumerable<Task> tasks) => Race(tasks);
    public static Task<Task<TResult>> WhenAny<TResult>(params Task<TResult>[] tasks) => Race(tasks);
    public static Task<Task<TResult>> WhenAny<TResult>(IEnumerable<Task<TResult>> tasks) => Race(tasks);
    public static void WaitAll(params Task[] tasks) => WhenAll(tasks).Wait();
    public static int WaitAny(params Task[] tasks) => Array.IndexOf(tasks, WhenAny(tasks).Result);
    public override string ToString() => Helpers.Refuse<string>("Task.ToString(); await the task");
  }

  public sealed class Task<TResult> : Task {
    TResult result;
    internal Task() {}
    internal void Succeed(TResult value) {
      result = value;
      Complete(null);
    }
    internal void Settle(Func<TResult> work) {
      try {
        result = work();
      } catch (Exception exception) {
        failure = exception;
      }
      Complete(failure);
    }
    public TResult Result {
      get {
        Wait();
        return result;
      }
    }
    public new TaskAwaiter<TResult> GetAwaiter() => new(this);
    public new Task<TResult> ConfigureAwait(bool continueOnCapturedContext) => this;
    public Task ContinueWith(Action<Task<TResult>> continuationAction) => RunAfter(this, () => continuationAction(this));
    public Task<TNewResult> ContinueWith<TNewResult>(Func<Task<TResult>, TNewResult> continuationFunction) => RunAfter(this, () => continuationFunction(this));
  }

  public sealed class TaskFactory {
    public Task StartNew(Action action) => Task.RunAfter(Task.CompletedTask, action);
    public Task<TResult> StartNew<TResult>(Func<TResult> function) => Task.RunAfter(Task.CompletedTask, function);
  }

  public sealed class TaskCompletionSource<TResult> {
    public Task<TResult> Task { get; } = new Task<TResult>();
    Task<TResult> PendingTask => Task.IsCompleted
      ? throw new InvalidOperationException("An attempt was made to transition a task to a final state when it had already completed.")
      : Task;
    public void SetResult(TResult result) => PendingTask.Succeed(result);
    public void SetException(Exception exception) => PendingTask.Complete(exception);
  }

  public readonly struct TaskAwaiter(Task task) {
    public void GetResult() {
      task.Block();
      if (task.IsFaulted) throw task.failure;
    }
  }
  public readonly struct TaskAwaiter<TResult>(Task<TResult> task) {
    public TResult GetResult() {
      new TaskAwaiter(task).GetResult();
      return task.Result;
    }
  }

  public static class Parallel {
    public static void For(int fromInclusive, int toExclusive, Action<int> body) => ForEach(Enumerable.Range(fromInclusive, Math.Max(0, toExclusive - fromInclusive)), body);
    public static void ForEach<T>(IEnumerable<T> source, Action<T> body) => Task.WaitAll(source.Select(item => Task.Run(() => body(item))).ToArray());
    public static void Invoke(params Action[] actions) => ForEach(actions, action => action());
  }
}
`;

/** A game has no tasks, and a script waits with `Wait`. */
export const GAME_THREAD = String.raw`
namespace System.Threading;

public static class Thread {
  public static void Sleep(int millisecondsTimeout) => Native.ThrowFault("unsupported", "Thread.Sleep; use Wait");
}
`;
