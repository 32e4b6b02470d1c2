var button = new Button();
Action greet = () => Console.WriteLine("hello");
button.Clicked += greet;
button.Clicked += Button.Log;
button.Click();
button.Clicked -= greet;
button.Click();
Button.Created += greet;

class Button
{
    readonly List<Action> handlers = [];
    public event Action Clicked
    {
        add { Console.WriteLine("add"); handlers.Add(value); }
        remove => handlers.Remove(value);
    }
    public static event Action Created { add => value(); remove { } }
    public static void Log() => Console.WriteLine("log");
    public void Click() => handlers.ForEach(handler => handler());
}
