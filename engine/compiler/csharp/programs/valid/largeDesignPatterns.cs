using System;
using System.Collections.Generic;

namespace Patterns.Commands
{
    public interface ICommand
    {
        void Execute();
        void Undo();
    }

    public class Document : ICloneable, IObservable<string>
    {
        private readonly List<IObserver<string>> observers = new List<IObserver<string>>();
        private string text = string.Empty;

        public string Text
        {
            get { return text; }
            set { text = value; foreach (var observer in observers.ToArray()) observer.OnNext(value); }
        }

        public object Clone() { return this.MemberwiseClone(); }

        public IDisposable Subscribe(IObserver<string> observer)
        {
            observers.Add(observer);
            return new Subscription(() => observers.Remove(observer));
        }

        private sealed class Subscription : IDisposable
        {
            private Action cancel;
            internal Subscription(Action cancel) { this.cancel = cancel; }
            void IDisposable.Dispose() { cancel?.Invoke(); cancel = null; GC.SuppressFinalize(this); }
        }
    }

    public abstract class EditCommand<TSelf> : ICommand where TSelf : EditCommand<TSelf>, new()
    {
        private static int createdCount;
        private Document document, snapshot;

        public static TSelf For(Document document) { createdCount++; return new TSelf { document = document }; }
        protected abstract string Transform(string text);
        public void Execute() { snapshot = (Document)document.Clone(); document.Text = Transform(document.Text); }
        public void Undo() { document.Text = snapshot.Text; }
        public override string ToString() { return typeof(TSelf).Name + "#" + createdCount; }
    }

    public class Append : EditCommand<Append>
    {
        private string suffix;
        public Append With(string text) { suffix = text; return this; }
        protected override string Transform(string text) { return text + suffix; }
    }

    public class Shout : EditCommand<Shout>
    {
        protected sealed override string Transform(string text) { return text.ToUpper(); }
    }
}

namespace Patterns
{
    using Commands;

    class Printer : IObserver<string>
    {
        public void OnNext(string value) { Console.WriteLine("-> \"" + value + "\""); }
        public void OnError(Exception error) { throw new NotImplementedException(); }
        public void OnCompleted() { }
    }

    class Program
    {
        static void Main()
        {
            Document document = new Document();
            Stack<ICommand> history = new Stack<ICommand>();
            using (document.Subscribe(new Printer()))
            {
                foreach (ICommand command in new List<ICommand> { Append.For(document).With("hello"), Shout.For(document), Append.For(document).With("!") })
                {
                    command.Execute();
                    history.Push(command);
                }
                history.Pop().Undo();
            }
            history.Peek().Undo();
            Console.WriteLine(document.Text + " " + string.Join(" ", history) + " " + document.GetType().FullName);
        }
    }
}
