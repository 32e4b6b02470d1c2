function writeOutputMethods(modifiers: string, write: string): string {
  return `${modifiers} void Write(string value) => ${write}(value ?? "");
    ${modifiers} void Write<T>(T value) => Write(Helpers.ToText(value));
    ${modifiers} void Write(object value) => Write(Helpers.ToText(value));
    ${modifiers} void Write(char[] buffer) => Write(new string(buffer));
    ${modifiers} void Write(string format, params object[] arg) => Write(string.Format(format, arg));
    ${modifiers} void WriteLine() => Write("\\n");
    ${modifiers} void WriteLine(string value) => Write(value + "\\n");
    ${modifiers} void WriteLine<T>(T value) => Write(value + "\\n");
    ${modifiers} void WriteLine(object value) => Write(value + "\\n");
    ${modifiers} void WriteLine(char[] buffer) => WriteLine(new string(buffer));
    ${modifiers} void WriteLine(string format, params object[] arg) => WriteLine(string.Format(format, arg));`;
}

export const CONSOLE = String.raw`
namespace System {
  public enum ConsoleColor {
    Black, DarkBlue, DarkGreen, DarkCyan, DarkRed, DarkMagenta, DarkYellow, Gray, DarkGray, Blue, Green, Cyan, Red, Magenta, Yellow, White,
  }

  public readonly struct ConsoleKeyInfo(char keyChar) {
    public char KeyChar => keyChar;
  }

  /// Behaves as the console of a program whose output is redirected, so it has no colours.
  public static class Console {
    ${writeOutputMethods('public static', 'Native.WriteOutput')}
    [Library("readInputLine")] public static extern string ReadLine();
    [Library("readInputCharacter")] public static extern int Read();
    public static ConsoleKeyInfo ReadKey(bool intercept = false) => new ConsoleKeyInfo((char)Math.Max(0, Read()));
    public static TextWriter Out => new TextWriter(text => Native.WriteOutput(text));
    public static TextWriter Error => new TextWriter(text => Native.WriteError(text));
    public static ConsoleColor ForegroundColor { get; set; }
    public static ConsoleColor BackgroundColor { get; set; }
    public static string Title { get; set; }
    public static Encoding OutputEncoding { get; set; }
    public static Encoding InputEncoding { get; set; }
    public static bool CursorVisible { set {} }
    public static void Beep() {}
    public static void ResetColor() {}
    public static void Clear() {}
  }

  public static class Environment {
    public static string NewLine => "\n";
    public static int TickCount => (int)(long)Native.GetCurrentTime();
    [Library("exitProgram")] public static extern void Exit(int exitCode);
  }
}

namespace System.Threading {
  public static class Thread {
    /// A console program goes on at once, which prints the same.
    public static void Sleep(int millisecondsTimeout) {
      if (Native.IsGame()) Native.ThrowFault("unsupported", "Thread.Sleep; use Wait");
    }
  }
}

namespace System.Diagnostics {
  /// As in a release build, these do nothing.
  public static class Debug {
    public static void Assert(bool condition, string message = null) {}
    public static void WriteLine(object value) {}
  }
}

namespace System.IO {
  public class TextWriter {
    readonly Action<string> writeText;
    internal TextWriter(Action<string> writeText) { this.writeText = writeText; }
    ${writeOutputMethods('public', 'writeText')}
    public void Flush() {}
  }
}
`;
