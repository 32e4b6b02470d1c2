import { writeEach } from '../../classModel/writeRepeated';

const PRINTED_TYPES = ['int', 'long', 'float', 'double', 'char', 'boolean', 'char[]', 'Object'];

function writePrintMethods(className: string): string {
  return `public void print(String text) { write("" + text); }
  public void println() { write("\\n"); }
  public void println(String text) { writeLine("" + text); }
  ${writeEach(
    PRINTED_TYPES,
    (type) => `public void print(${type} value) { print(String.valueOf(value)); }
  public void println(${type} value) { println(String.valueOf(value)); }`,
  )}
  ${writeEach(
    ['printf', 'format'],
    (
      name,
    ) => `public ${className} ${name}(String format, Object... values) { FormatString.formatInto(this::print, format, values); finishLine(); return this; }
  public ${className} ${name}(Locale locale, String format, Object... values) { return ${name}(format, values); }`,
  )}
  private void writeLine(String text) { write(text + "\\n"); finishLine(); }`;
}

/** Standard input and output. There are no files. */
export const IO = String.raw`
package java.io;

public interface Serializable {}
public interface Closeable extends AutoCloseable { void close() throws IOException; }

public final class InputStream implements Closeable {
  InputStream() {}
  public int read() throws IOException { return Native.readInputCharacter(); }
  public void close() throws IOException {}
}

public abstract class OutputStream implements Closeable {
  OutputStream() {}
  abstract void write(String text);
  public void flush() {}
}

public final class BufferedOutputStream extends OutputStream {
  private final OutputStreamWriter buffer;
  public BufferedOutputStream(OutputStream target) { buffer = new OutputStreamWriter(target); }
  void write(String text) { buffer.write(text); }
  public void flush() { buffer.flush(); }
  public void close() { buffer.close(); }
}

public final class PrintStream extends OutputStream implements Appendable {
  private final boolean isError;
  private boolean isClosed;
  PrintStream(boolean isError) { this.isError = isError; }
  void write(String text) { if (isClosed) return; if (isError) Native.writeError(text); else Native.writeOutput(text); }
  private void finishLine() {}
  ${writePrintMethods('PrintStream')}
  public PrintStream append(CharSequence text) { print(text); return this; }
  public PrintStream append(char character) { print(character); return this; }
  public void write(int character) { print((char) (character & 0xff)); }
  public void close() { isClosed = true; }
}

public abstract class Writer implements Closeable, Appendable {
  Writer() {}
  public abstract void write(String text) throws IOException;
  public void write(int character) throws IOException { write("" + (char) character); }
  public void write(char[] characters) throws IOException { write(new String(characters)); }
  public Writer append(CharSequence text) throws IOException { write("" + text); return this; }
  public Writer append(char character) throws IOException { write(character); return this; }
  public void flush() throws IOException {}
  public void close() throws IOException { flush(); }
}

public class StringWriter extends Writer {
  String buffer = "";
  public void write(String text) { buffer += text; }
  public String toString() { return buffer; }
}

public class OutputStreamWriter extends Writer {
  private static final int BUFFER_LENGTH = 8192;
  private final OutputStream target;
  private String buffer = "";
  public OutputStreamWriter(OutputStream target) { this.target = target; }
  public void write(String text) throws IOException {
    for (buffer += text; buffer.length() > BUFFER_LENGTH; buffer = buffer.substring(BUFFER_LENGTH)) target.write(buffer.substring(0, BUFFER_LENGTH));
  }
  public void flush() throws IOException { target.write(buffer); buffer = ""; target.flush(); }
  public void close() throws IOException { flush(); target.close(); }
}

public class BufferedWriter extends Writer {
  private final Writer target;
  public BufferedWriter(Writer target) { this.target = target; }
  public void write(String text) throws IOException { target.write(text); }
  public void newLine() throws IOException { write("\n"); }
  public void flush() throws IOException { target.flush(); }
  public void close() throws IOException { target.close(); }
}

public class PrintWriter extends Writer {
  private final Writer target;
  private final boolean flushesLines;
  public PrintWriter(Writer target) { this(target, false); }
  public PrintWriter(Writer target, boolean flushesLines) { this.target = target; this.flushesLines = flushesLines; }
  public PrintWriter(OutputStream target) { this(target, false); }
  public PrintWriter(OutputStream target, boolean flushesLines) { this(new OutputStreamWriter(target), flushesLines); }
  public void write(String text) { target.write(text); }
  private void finishLine() { if (flushesLines) flush(); }
  ${writePrintMethods('PrintWriter')}
  public void flush() { target.flush(); }
  public void close() { target.close(); }
}

public abstract class Reader implements Closeable {
  Reader() {}
  public abstract int read() throws IOException;
  public void close() throws IOException {}
  final String readRemainder() {
    String text = "";
    for (int character = read(); character >= 0; character = read()) text += (char) character;
    return text;
  }
}

public class InputStreamReader extends Reader {
  public InputStreamReader(InputStream source) {}
  public InputStreamReader(InputStream source, Charset charset) {}
  public int read() throws IOException { return Native.readInputCharacter(); }
}

public class StringReader extends Reader {
  private final String text;
  private int index;
  public StringReader(String text) { this.text = text; }
  public int read() throws IOException { return index < text.length() ? text.charAt(index++) : -1; }
}

public class BufferedReader extends Reader {
  private final Reader source;
  private boolean followsReturn;
  public BufferedReader(Reader source) { this.source = source; }
  public BufferedReader(Reader source, int bufferLength) { this(source); }
  public int read() throws IOException {
    int character = source.read();
    if (followsReturn && character == '\n') character = source.read();
    followsReturn = false;
    return character;
  }
  public String readLine() throws IOException {
    int character = read();
    if (character < 0) return null;
    String line = "";
    for (; character >= 0 && character != '\n' && character != '\r'; character = read()) line += (char) character;
    followsReturn = character == '\r';
    return line;
  }
  public Stream<String> lines() { return Stream.generate(this::readLine).takeWhile(Objects::nonNull); }
}
`;
